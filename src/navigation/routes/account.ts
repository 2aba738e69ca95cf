export type AccountRoutes = {
  Welcome: undefined;
  Legal: {document: 'terms' | 'privacy' | 'credits'};
};
