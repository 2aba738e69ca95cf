import {render} from '@testing-library/react-native';
import {LanguageProvider} from '../../src/context/LanguageContext';
import {ServicesContext} from '../../src/context/ServicesContext';
import {ThemeProvider} from '../../src/theme/ThemeContext';
import {createFakeDevice} from '../standIns/fakeDevice';
import {advanceTime} from './renderApp';

/** Renders one component that needs the language, the theme and nothing else of the app. */
export async function renderThemed(element, theme = 'light') {
  const {services} = createFakeDevice();
  await services.storage.setItem('theme', theme);
  render(element, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <LanguageProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </LanguageProvider>
      </ServicesContext>
    ),
  });
  await advanceTime();
}
