import { Platform, View, type ViewProps } from 'react-native';

// Browsers read a label in place of the content only on an image.
const role = Platform.OS === 'web' ? 'img' : undefined;

/** Several visible pieces that a screen reader reads as one sentence. */
export const Spoken = ({ as: label, ...props }: ViewProps & { as: string }) => (
  <View accessible role={role} aria-label={label} {...props} />
);
