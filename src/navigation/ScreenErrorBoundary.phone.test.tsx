import { expect, it, jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { COMMON_TEXT } from '../constants/text/commonText';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator();

function WorkingScreen() {
  return <Text>Recent models</Text>;
}

function ThrowingScreen(): never {
  throw new Error('Rendering failed');
}

it('shows a way back from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ThemeProvider>
      <NavigationContainer initialState={{ routes: [{ name: 'Working' }, { name: 'Throwing' }] }}>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          <Stack.Screen name="Working" component={WorkingScreen} />
          <Stack.Screen name="Throwing" component={ThrowingScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ThemeProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: COMMON_TEXT.goBack }));
  expect(await screen.findByText('Recent models')).toBeTruthy();
  expect(screen.queryByText(COMMON_TEXT.screenError)).toBeNull();
});
