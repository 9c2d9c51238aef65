import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

const inBrowser = Platform.OS === 'web';

interface Props extends ViewProps {
  says: string;
  children: ReactNode;
}

/** Several visible pieces that a screen reader reads as one sentence. */
export const Spoken = ({ says, ...props }: Props) => (
  // Browsers read a label in place of the content only on an image.
  <View
    accessible
    role={inBrowser ? 'img' : undefined}
    aria-label={says}
    {...props}
  />
);

/** Phones want a button's label on the button, browsers inside it. */
export const buttonLabel = (says: string) => (inBrowser ? undefined : says);

export const SpokenButton = ({
  onPress,
  testID,
  ...props
}: Props & { onPress(): void }) => (
  <Touchable
    testID={testID}
    aria-label={buttonLabel(props.says)}
    onPress={onPress}>
    <Spoken accessible={false} {...props} />
  </Touchable>
);
