export type AccountRoutes = {
  Welcome: undefined;
  CodeEntry: {email: string; resendAt: string};
  AccountLoading: undefined;
  ProfileSetup: undefined;
  RoleChoice: undefined;
  JoinCompany: undefined;
  RegisterCompany: undefined;
  EditProfile: undefined;
  PersonalData: undefined;
  Legal: {document: 'terms' | 'privacy'};
  Credits: undefined;
};
