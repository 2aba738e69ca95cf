import {useFormatter} from '../../../hooks/useFormatter';

/** Returns a function that formats `2027-01` as "January 2027", capitalized in every language. */
export function useMonthName(): (month: string) => string {
  const {formatPattern} = useFormatter();
  return month => {
    const name = formatPattern(month, 'MMMM YYYY');
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}
