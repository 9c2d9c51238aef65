import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type Ref,
} from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref: Ref<{ postMessage(data: string): void }>;
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
}

// Goes in ahead of the page's own policy, as the phone's bridge does.
const BRIDGE =
  '<script>ReactNativeWebView={postMessage:(data)=>parent.postMessage(data,"*")}</script>';
const FRAME = { flex: 1, border: 0, minHeight: 0, width: '100%' };

export const WebView = ({
  ref,
  source,
  onMessage,
  style,
  testID,
  accessibilityLabel,
}: Props) => {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frame.current?.contentWindow?.postMessage(data, '*'),
  }));
  useEffect(() => {
    const listen = ({ source: sender, data }: MessageEvent<string>) => {
      if (sender === frame.current?.contentWindow)
        onMessage({ nativeEvent: { data } });
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return (
    <iframe
      ref={frame}
      title={accessibilityLabel}
      data-testid={testID}
      sandbox="allow-scripts"
      srcDoc={source.html.replace('<head>', `<head>${BRIDGE}`)}
      style={{ ...FRAME, ...(StyleSheet.flatten(style) as CSSProperties) }}
    />
  );
};
