import {
  AccessoryWidgetBackground,
  Capsule,
  Circle,
  Ellipse,
  HStack,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  scaleEffect,
  shadow,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { widgetColors } from '../theme/widgetColors';
import type { WidgetSnapshot } from '../types/widget';

export interface IosWidgetProps {
  /** Absent in WidgetKit's placeholder. */
  content?: {
    snapshot: WidgetSnapshot;
    url: string;
    label: string;
    colors: typeof widgetColors;
    nightNumbers: readonly number[];
  };
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * parameters and the SwiftUI imports, and no syntax that needs a Babel helper, such as spread.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.content) {
    return <ZStack modifiers={[containerBackground('black', 'widget')]}>{null}</ZStack>;
  }
  const { snapshot, url, label, colors, nightNumbers } = props.content;
  const { widgetFamily, widgetRenderingMode } = environment;
  const isMedium = widgetFamily === 'systemMedium';
  // A tinted home screen keeps only opacity, which would turn every phase into a full moon.
  const drawnMoon = widgetRenderingMode === 'accented' ? undefined : snapshot.moon;

  const rootModifiers = [
    containerBackground(colors.skyTop, 'widget'),
    widgetURL(url),
    accessibilityElement('ignore'),
    accessibilityLabel(label),
  ];

  const renderText = (text: string, size: number, color: string, lineCount = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderTitle = (size: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, design: 'serif' }),
        foregroundStyle(colors.text),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {snapshot.title}
    </Text>
  );

  /** A dark disc, its lit half, and an ellipse that widens or narrows that half. */
  const renderMoon = (phase: number, size: number): ReactElement => {
    const terminator = Math.cos((phase * Math.PI) / 4);
    const isWaxing = phase < 4;
    const disc = frame({ width: size, height: size });
    const glow = shadow({ radius: size / 3, color: `${colors.moonLit}40` });
    return (
      <ZStack modifiers={[disc]}>
        <Circle modifiers={[foregroundStyle(colors.moonUnlit), glow]} />
        {phase > 0 && (
          <Circle
            modifiers={[
              foregroundStyle(colors.moonLit),
              disc,
              frame({
                width: size / 2,
                height: size,
                alignment: isWaxing ? 'trailing' : 'leading',
              }),
              clipped(),
              offset({ x: isWaxing ? size / 4 : -size / 4 }),
            ]}
          />
        )}
        <Ellipse
          modifiers={[
            foregroundStyle(terminator > 0 ? colors.moonUnlit : colors.moonLit),
            frame({ width: Math.abs(terminator) * size, height: size }),
          ]}
        />
      </ZStack>
    );
  };

  if (widgetFamily === 'accessoryInline') {
    return <Text modifiers={rootModifiers}>{snapshot.summary}</Text>;
  }

  if (widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={2}>
          {drawnMoon && renderMoon(drawnMoon.phase, 22)}
          {renderText(snapshot.badge, 13, colors.text)}
        </VStack>
      </ZStack>
    );
  }

  if (widgetFamily === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={1} modifiers={rootModifiers}>
        <HStack spacing={5}>
          {drawnMoon && renderMoon(drawnMoon.phase, 14)}
          {renderText(snapshot.overline, 13, colors.text)}
          <Spacer minLength={0} />
        </HStack>
        {renderTitle(19)}
        {renderText(snapshot.detail, 12, colors.textSecondary)}
      </VStack>
    );
  }

  const renderStar = (x: number, y: number, size: number): ReactElement => (
    <Circle
      modifiers={[
        foregroundStyle(colors.text),
        frame({ width: size, height: size }),
        opacity(0.6),
        offset({ x: isMedium ? x * 2.2 : x, y }),
      ]}
    />
  );

  const renderRidge = (color: string, x: number, y: number): ReactElement => (
    <Ellipse
      modifiers={[
        foregroundStyle(color),
        frame({ height: 70 }),
        scaleEffect(1.3),
        offset({ x: isMedium ? x * 2.2 : x, y }),
      ]}
    />
  );

  const sky = foregroundStyle({
    type: 'linearGradient',
    colors: [colors.skyTop, colors.skyBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 0.8 },
  });

  return (
    <ZStack alignment="topTrailing" modifiers={rootModifiers}>
      {widgetRenderingMode === 'fullColor' && (
        <ZStack alignment="bottom">
          <Rectangle modifiers={[sky]} />
          {renderStar(-58, -134, 2)}
          {renderStar(-32, -121, 1.5)}
          {renderStar(-12, -141, 1.5)}
          {renderStar(14, -126, 2)}
          {renderStar(-4, -108, 1.5)}
          {renderRidge(colors.farRidge, 45, 28)}
          {renderRidge(colors.nearRidge, -45, 38)}
          {renderRidge(colors.forest, 30, 58)}
        </ZStack>
      )}
      <VStack alignment="trailing" spacing={6} modifiers={[padding({ all: 14 })]}>
        {drawnMoon && renderMoon(drawnMoon.phase, isMedium ? 48 : 28)}
        {snapshot.moon &&
          (isMedium || !drawnMoon) &&
          renderText(snapshot.moon.label, 11, colors.textSecondary)}
      </VStack>
      <VStack alignment="leading" spacing={1} modifiers={[padding({ all: 14 })]}>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ size: 11, weight: 'medium' }),
            kerning(0.8),
            foregroundStyle(colors.accent),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {snapshot.overline.toUpperCase()}
        </Text>
        {renderTitle(isMedium ? 30 : 23)}
        {renderText(snapshot.detail, isMedium ? 13 : 12, colors.textSecondary, 2)}
        <HStack spacing={3} modifiers={[padding({ top: 8 })]}>
          {nightNumbers.map((night) => {
            const isOpen = night <= snapshot.openNightCount;
            return (
              <Capsule
                key={night}
                modifiers={[
                  foregroundStyle(isOpen ? colors.accent : colors.text),
                  opacity(isOpen ? 1 : 0.22),
                  frame({ height: 4 }),
                ]}
              />
            );
          })}
        </HStack>
      </VStack>
    </ZStack>
  );
}
