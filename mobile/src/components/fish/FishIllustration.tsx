import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Illustration, Species } from '@/domain/species/species';

import { buildDrawing, type Layer } from './drawing';

const MIN_DETAILED_WIDTH = 110;

const PLACEHOLDER: Illustration = {
  shape: 'snapper',
  colours: { back: '#9DB2CC', flank: '#C5D4E6', belly: '#EEF3F9', fins: '#B3C4DA' },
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
  const drawing = buildDrawing(species?.illustration ?? PLACEHOLDER, width >= MIN_DETAILED_WIDTH);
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
          {stops.map(({ offset, colour }) => (
            <Stop key={offset} offset={offset} stopColor={colour} />
          ))}
        </LinearGradient>
        <ClipPath id={`clip${id}`}>
          <Path d={drawing.outline} />
        </ClipPath>
      </Defs>
      <G fill="none" strokeLinejoin="round" strokeLinecap="round" transform={drawing.transform}>
        {drawing.behindBody.map(renderLayer)}
        <Path d={drawing.outline} fill={`url(#gradient${id})`} />
        <G clipPath={`url(#clip${id})`}>{drawing.onBody.map(renderLayer)}</G>
        {drawing.aboveBody.map(renderLayer)}
      </G>
    </Svg>
  );
});

function renderLayer(layer: Layer, index: number) {
  return <Path key={index} fill="none" {...layer} />;
}
