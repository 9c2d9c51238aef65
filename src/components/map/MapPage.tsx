import { useEffect, useState, useRef, type RefObject } from 'react';
import { WebView } from 'react-native-webview';
import { useTheme } from 'styled-components/native';
import html from '@assets/mapPage';
import { SPACE } from '@assets/theme';
import type {
  FromMapPage,
  MapScene,
  RadarRequest,
  ToMapPage,
} from '@domain/mapMessages';
import { useFormat } from '@hooks/store';
import { Footnote } from '../common/text';
import { Fill } from '../common/layout';

export interface MapPageProps extends Pick<
  MapScene,
  'base' | 'centre' | 'markers'
> {
  chosenPin?: string;
  radarRequest?: RadarRequest;
  radarTime?: number;
  onMessage?(message: FromMapPage): void;
}

const SOURCE = { html };
// What the whitelist turns away is handed to the system's browser, so all is
// let through it and then refused by `onShouldStartLoadWithRequest`.
const ANY_ORIGIN = ['*'];

const CREDIT = { position: 'absolute', paddingHorizontal: SPACE.xs } as const;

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
  centre,
  markers,
  chosenPin,
  radarRequest,
  radarTime,
  onMessage,
}: MapPageProps) => {
  const { t, language } = useFormat();
  const { colours } = useTheme();
  const page = useRef<WebView>(null);
  const [starts, setStarts] = useState(0);
  const [crashes, setCrashes] = useState(0);
  const restart = () => setCrashes(crashes + 1);

  // First, so that the frames download while the map is drawn.
  useSent(
    page,
    starts,
    radarRequest && { type: 'loadRadar', request: radarRequest }
  );
  useSent(page, starts, {
    type: 'scene',
    scene: {
      base,
      centre,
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
        beyondRadar: colours.mapBeyondRadar,
      },
    },
  });
  useSent(page, starts, { type: 'choosePin', id: chosenPin });
  useSent(page, starts, { type: 'showRadar', time: radarTime });

  return (
    <Fill>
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
        autoManageStatusBarEnabled={false}
        // A web view is white until its page has drawn.
        style={{
          backgroundColor: colours.mapSea,
          opacity: Math.min(starts, 1),
        }}
      />
      <Footnote style={CREDIT} $fill="bar" maxFontSizeMultiplier={1.2}>
        {base === 'region' ? t('maps.credit') : 'Natural Earth'}
      </Footnote>
    </Fill>
  );
};

export default MapPage;
