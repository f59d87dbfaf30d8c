import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';
import { NIGHT_NUMBERS } from '../domain/season';
import { fontFamilies } from '../theme/fonts';
import { widgetColors } from '../theme/widgetColors';
import type { WidgetSnapshot } from '../types/widget';
import { createMoonSvg, createSceneSvg, type SceneSize } from './androidScene';
import { getSnapshotLabel, getSnapshotUrl } from './snapshot';

/** In dp. From this size on, the texts are larger and the moon has its label. */
const LARGE_SIZE = { width: 240, height: 165 };
/** In dp. Below this height the overline would run into the moon. */
const MIN_OVERLINE_HEIGHT = 145;
const PADDING = 14;
const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;

const colors = widgetColors as Record<keyof typeof widgetColors, HexColor>;

interface WidgetTextProps {
  text: string;
  fontSize: number;
  color: HexColor;
  fontFamily?: string;
  letterSpacing?: number;
  maxLines?: number;
}

/** The widget is a bitmap of fixed size, so its text does not scale; the label serves instead. */
function WidgetText({ text, maxLines = 1, ...style }: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: fontFamilies.regular, ...style }}
    />
  );
}

function NightProgress({ openNightCount }: { openNightCount: number }): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 3, marginTop: 8 }}>
      {NIGHT_NUMBERS.map((night) => (
        <FlexWidget
          key={night}
          style={{
            flex: 1,
            width: 0,
            height: 4,
            borderRadius: 2,
            backgroundColor: night <= openNightCount ? colors.accent : colors.track,
          }}
        />
      ))}
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  snapshot: WidgetSnapshot;
  size: SceneSize;
}

/** The library calls these components as plain functions: they cannot use hooks or return null. */
export function AndroidWidgetLayout({ snapshot, size }: AndroidWidgetLayoutProps): ReactElement {
  const { moon } = snapshot;
  const isLarge = size.width >= LARGE_SIZE.width && size.height >= LARGE_SIZE.height;
  const moonSize = isLarge ? 76 : 42;
  // Lora needs up to 0.68 em per character; the library's own fitting needs a fixed text box.
  const fittingTitleSize = (size.width - 2 * PADDING) / (snapshot.title.length * 0.68);

  return (
    <OverlapWidget
      style={FULL_SIZE}
      clickAction="OPEN_URI"
      clickActionData={{ uri: getSnapshotUrl(snapshot) }}
      accessibilityLabel={getSnapshotLabel(snapshot)}
    >
      <SvgWidget svg={createSceneSvg(size)} style={FULL_SIZE} />
      {moon && (
        <FlexWidget style={{ ...FULL_SIZE, alignItems: 'flex-end', padding: 4 }}>
          <FlexWidget style={{ alignItems: 'center', paddingHorizontal: isLarge ? 10 : 0 }}>
            <SvgWidget
              svg={createMoonSvg(moon.phase)}
              style={{ width: moonSize, height: moonSize }}
            />
            {isLarge && <WidgetText text={moon.label} fontSize={11} color={colors.textSecondary} />}
          </FlexWidget>
        </FlexWidget>
      )}
      <FlexWidget style={{ ...FULL_SIZE, justifyContent: 'flex-end', padding: PADDING }}>
        {size.height >= MIN_OVERLINE_HEIGHT && (
          <WidgetText
            text={snapshot.overline.toUpperCase()}
            fontSize={isLarge ? 11 : 10}
            letterSpacing={0.8}
            color={colors.accent}
          />
        )}
        <WidgetText
          text={snapshot.title}
          fontSize={Math.min(isLarge ? 28 : 22, fittingTitleSize)}
          fontFamily={fontFamilies.serif}
          color={colors.text}
        />
        <WidgetText
          text={snapshot.detail}
          fontSize={isLarge ? 13 : 11}
          maxLines={2}
          color={colors.textSecondary}
        />
        <NightProgress openNightCount={snapshot.openNightCount} />
      </FlexWidget>
    </OverlapWidget>
  );
}
