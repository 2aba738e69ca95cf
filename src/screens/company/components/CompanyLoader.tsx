import type {ReactNode} from 'react';
import {useCompany, type Company} from '../../../api/companies';
import {Header} from '../../../components/Header';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';

interface CompanyLoaderProps {
  title: string;
  children: (company: Company) => ReactNode;
}

/** Shows the loading or error state of a screen that needs the company for its first render. */
export function CompanyLoader({title, children}: CompanyLoaderProps) {
  const query = useCompany();
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
