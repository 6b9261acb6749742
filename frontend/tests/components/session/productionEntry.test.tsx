import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createFirebaseClient } from '../../../services/firebase/client';

jest.mock('../../../services/firebase/client');
jest.mock('expo-notifications', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

describe('the production entry without all its settings', () => {
  let RootComponent;

  beforeAll(() => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'tonnebook-production';
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY = '';
    delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
    jest.requireActual('../../../index');
    RootComponent = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  });

  it('names the missing settings', () => {
    render(<RootComponent />);

    expect(screen.getAllByText(/^EXPO_PUBLIC_/).map((text) => text.props.children)).toEqual([
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      'EXPO_PUBLIC_FIREBASE_APP_ID',
    ]);
  });

  it('connects to no backend', () => {
    expect(createFirebaseClient).not.toHaveBeenCalled();
  });
});
