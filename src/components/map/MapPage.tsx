import { useEffect, useState, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useTheme } from 'styled-components/native';
import html from '@assets/mapPage';
import type { FromMapPage, MapScene, ToMapPage } from '@domain/mapMessages';
import type { RadarFrame } from '@domain/model';
import { useFormat } from '@hooks/runtime';
import { Caption } from '../common/AppText';
import { layout } from '../common/layout';

export interface MapPageProps extends Pick<MapScene, 'base' | 'markers'> {
  radarFrames?: RadarFrame[];
  radarTime?: number;
  onMessage?(message: FromMapPage): void;
}

const SOURCE = { html };
// What the whitelist turns away is handed to the system's browser, so all is
// let through it and then refused by `onShouldStartLoadWithRequest`.
const ANY_ORIGIN = ['*'];

/** Sends a message when it changes, and again whenever the page has started. */
const useSent = (
  page: RefObject<WebView | null>,
  starts: number,
  message: ToMapPage | undefined
) => {
  const json = JSON.stringify(message);
  useEffect(() => {
    if (starts > 0 && json) page.current?.postMessage(json);
  }, [page, starts, json]);
};

const MapPage = ({
  base,
  markers,
  radarFrames,
  radarTime,
  onMessage,
}: MapPageProps) => {
  const { t, language } = useFormat();
  const { colours } = useTheme();
  const page = useRef<WebView>(null);
  const [starts, setStarts] = useState(0);
  const [crashes, setCrashes] = useState(0);
  const restart = () => setCrashes(crashes + 1);
  const sea = { backgroundColor: colours.mapSea };

  useSent(page, starts, {
    type: 'scene',
    scene: {
      base,
      markers,
      language,
      zoomLabels: { in: t('maps.zoomIn'), out: t('maps.zoomOut') },
      colours: {
        sea: colours.mapSea,
        abroad: colours.mapAbroad,
        home: colours.mapHome,
        border: colours.mapBorder,
        text: colours.text,
        accent: colours.accent,
        card: colours.bar,
      },
    },
  });
  useSent(
    page,
    starts,
    radarFrames && { type: 'loadRadar', frames: radarFrames }
  );
  useSent(
    page,
    starts,
    radarTime === undefined ? undefined : { type: 'showRadar', time: radarTime }
  );

  return (
    <View style={[layout.fill, sea]}>
      <WebView
        key={crashes}
        ref={page}
        testID="map-page"
        // The library's native view is given no aria-* props.
        accessibilityLabel={t('tabs.maps')}
        source={SOURCE}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) => {
          const message = JSON.parse(nativeEvent.data) as FromMapPage;
          if (message.type === 'ready') setStarts((count) => count + 1);
          onMessage?.(message);
        }}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
        setSupportMultipleWindows={false}
        scrollEnabled={false}
        style={[sea, starts === 0 && styles.hidden]}
      />
      <Caption
        size={11}
        maxScale={1.2}
        style={[styles.credit, { backgroundColor: colours.bar }]}>
        {base === 'region' ? t('maps.credit') : 'Natural Earth'}
      </Caption>
    </View>
  );
};

const styles = StyleSheet.create({
  // A web view is white until its page has drawn.
  hidden: { opacity: 0 },
  credit: { position: 'absolute', top: 0, left: 0, paddingHorizontal: 4 },
});

export default MapPage;
