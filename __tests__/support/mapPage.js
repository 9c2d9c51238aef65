// The app's side of the map page, which Jest does not run.
import { fireEvent } from '@testing-library/react-native';
import { id, pass } from './renderApp';

export const fromMap = async (message) => {
  fireEvent(id('map-page'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
  await pass();
  // What the message opens asks for its own data in turn.
  await pass();
};
