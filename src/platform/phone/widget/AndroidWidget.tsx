import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';
import {
  SYMBOL_VIEW_BOX,
  symbolPaths,
  type SymbolColours,
  type SymbolName,
} from '@assets/symbols';
import { FONTS, PALETTES } from '@assets/theme';
import { widgetFace, type WidgetSnapshot } from '@domain/widgetSnapshot';

const symbolSvg = (name: SymbolName, colours: SymbolColours) => {
  const paths = symbolPaths(name, colours).map(
    ({ d, fill, stroke, strokeWidth, clip, transform }, index) =>
      (clip ? `<clipPath id="c${index}"><path d="${clip}"/></clipPath>` : '') +
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"` +
      (clip ? ` clip-path="url(#c${index})"` : '') +
      (transform ? ` transform="${transform}"/>` : '/>')
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${SYMBOL_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
};

interface Props {
  snapshot: WidgetSnapshot | null;
  scheme: 'light' | 'dark';
  openAppText: string;
  now: number;
}

const layout = {
  frame: {
    width: 'match_parent',
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    padding: 8,
  },
  row: { flexDirection: 'row', alignItems: 'center', flexGap: 4 },
  symbol: { width: 44, height: 44 },
  text: { textAlign: 'center' },
} as const;

/** The library calls this as a plain function, so it may use no hooks. */
export const AndroidWidget = ({
  snapshot,
  scheme,
  openAppText,
  now,
}: Props) => {
  const { colours } = PALETTES[scheme];
  const face = snapshot && widgetFace(snapshot, now);
  const grey = colours.old;
  const color = (face?.old ? grey : colours.title) as HexColor;
  const frame = { ...layout.frame, backgroundColor: colours.page as HexColor };
  const line = (
    text: string,
    fontSize: number,
    fontFamily = FONTS.regular,
    maxLines = 1
  ) => (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget's size is fixed, so larger text would push its time out.
      allowFontScaling={false}
      style={{ color, fontSize, fontFamily, ...layout.text }}
    />
  );

  if (!snapshot || !face) {
    return (
      <FlexWidget
        style={frame}
        clickAction="OPEN_APP"
        accessibilityLabel={openAppText}>
        {line(openAppText, 14, FONTS.regular, 3)}
      </FlexWidget>
    );
  }
  const { placeName, temperature, condition, symbol } = snapshot;
  const ink = face.old ? { cloud: grey, sun: grey, water: grey } : colours;
  return (
    <FlexWidget
      style={frame}
      clickAction="OPEN_APP"
      accessibilityLabel={[
        placeName,
        temperature,
        condition,
        face.range,
        face.time,
      ]
        .filter(Boolean)
        .join(', ')}>
      {line(placeName, 15, FONTS.bold)}
      <FlexWidget style={layout.row}>
        {symbol && (
          <SvgWidget svg={symbolSvg(symbol, ink)} style={layout.symbol} />
        )}
        {line(temperature, 34, FONTS.light)}
      </FlexWidget>
      {face.range && line(face.range, 14)}
      {line(face.time, 12)}
    </FlexWidget>
  );
};
