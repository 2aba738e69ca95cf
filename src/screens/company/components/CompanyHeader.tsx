import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {Header, TabHeader} from '../../../components/Header';

/** For a screen that is a tab of an admin, and a stack screen of an admin who drives. */
export function CompanyHeader({title}: {title: string}) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isTab ? <TabHeader title={title} /> : <Header title={title} />;
}
