import { Fragment, memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Illustration, Species } from '@/domain/species/species';
import { useColors, useColorScheme } from '@/hooks/useTheme';

import { buildDrawing, type Layer } from './drawing';

const MIN_DETAILED_WIDTH = 110;
/** In canvas units, of which a drawing is about 240 wide. */
const RIM_WIDTHS = { detailed: 2.4, thumbnail: 5 };

const PLACEHOLDER: Illustration = {
  shape: 'snapper',
  colors: { back: '#9DB2CC', flank: '#C5D4E6', belly: '#EEF3F9', fins: '#B3C4DA' },
  markings: [],
};

interface FishIllustrationProps {
  /** `undefined` draws a neutral fish, for a catch whose species is free text. */
  species: Species | undefined;
  /** The height is half of this. */
  width: number;
}

/** Decorative: hidden from screen readers, since the species name is always shown beside it. */
export const FishIllustration = memo(function FishIllustration({
  species,
  width,
}: FishIllustrationProps) {
  const id = useId().replace(/\W/g, '');
  const colors = useColors();
  const isDarkTheme = useColorScheme() === 'dark';
  const isDetailed = width >= MIN_DETAILED_WIDTH;
  const drawing = buildDrawing(species?.illustration ?? PLACEHOLDER, isDetailed);
  const { top, bottom, stops } = drawing.gradient;

  return (
    <Svg width={width} height={width / 2} viewBox={drawing.viewBox} aria-hidden>
      <Defs>
        <LinearGradient
          id={`gradient${id}`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={top}
          x2={0}
          y2={bottom}
        >
          {stops.map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
        <ClipPath id={`clip${id}`}>
          <Path d={drawing.outline} />
        </ClipPath>
      </Defs>
      <G fill="none" strokeLinejoin="round" strokeLinecap="round" transform={drawing.transform}>
        {isDarkTheme && (
          // Without a pale rim, dark backs and fins merge with the background.
          <Path
            d={drawing.silhouette}
            fill="none"
            stroke={colors.textStrong}
            strokeOpacity={0.55}
            strokeWidth={isDetailed ? RIM_WIDTHS.detailed : RIM_WIDTHS.thumbnail}
          />
        )}
        {renderLayers(drawing.behindBody, `behind${id}`)}
        <Path d={drawing.outline} fill={`url(#gradient${id})`} />
        <G clipPath={`url(#clip${id})`}>{renderLayers(drawing.onBody, `on${id}`)}</G>
        {renderLayers(drawing.aboveBody, `above${id}`)}
      </G>
    </Svg>
  );
});

function renderLayers(layers: Layer[], idPrefix: string) {
  return layers.map(({ clip, ...pathProps }, index) => {
    if (clip === undefined) return <Path key={index} fill="none" {...pathProps} />;
    const clipId = `${idPrefix}-${index}`;
    return (
      <Fragment key={index}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clip} />
          </ClipPath>
        </Defs>
        <Path fill="none" clipPath={`url(#${clipId})`} {...pathProps} />
      </Fragment>
    );
  });
}
