import { Image } from 'expo-image';
import type { Ref } from 'react';
import { View } from 'react-native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Icon } from '@/components/Icon';
import { BrandGradient } from '@/components/layout/BrandGradient';
import { Text, type TextProps } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import type { ShareCardContent } from '@/domain/catch/shareCard';

/** The card takes the photo's shape within these ratios of width to height, so that little is cut. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
const LOGO_STYLE = { width: 40, height: 40, borderRadius: 10 };

/** The card is a picture for other people, so it ignores this phone's text size. */
function CardText(props: TextProps) {
  return <Text allowFontScaling={false} color="onMedia" {...props} />;
}

/** A value that does not fit beside the others gets a row of its own, and wraps. */
function CardTile({ label, value }: { label: string; value: string }) {
  return (
    <View className="max-w-full grow rounded-thumbnail bg-onMedia/10 px-3 py-2">
      <CardText variant="caption" color="chartGust">
        {label}
      </CardText>
      <CardText variant="heading">{value}</CardText>
    </View>
  );
}

interface ShareCardProps {
  ref: Ref<View>;
  record: Catch;
  content: ShareCardContent;
  width: number;
  photoUri: string | null;
  photoAspectRatio: number | undefined;
  onPhotoLoad: (aspectRatio: number) => void;
  onPhotoError: () => void;
}

export function ShareCard({
  ref,
  record,
  content,
  width,
  photoUri,
  photoAspectRatio = 4 / 3,
  onPhotoLoad,
  onPhotoError,
}: ShareCardProps) {
  const pictureHeight =
    width / Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photoAspectRatio));
  return (
    <View ref={ref} collapsable={false} className="bg-mediaBackground" style={{ width }}>
      {photoUri === null ? (
        <View className="items-center justify-center" style={{ height: pictureHeight }}>
          <BrandGradient />
          <View
            className="absolute rounded-full bg-onMedia/10"
            style={{ width: width * 0.62, height: width * 0.62 }}
          />
          <View role="img" aria-label="Fish illustration">
            <FishIllustration species={getCatchSpecies(record)} width={width * 0.86} />
          </View>
        </View>
      ) : (
        <Image
          source={photoUri}
          accessibilityLabel="Your photo"
          style={{ width, height: pictureHeight }}
          onLoad={({ source }) => onPhotoLoad(source.width / source.height)}
          onError={onPhotoError}
        />
      )}
      <View className="h-1 bg-brandEnd" />
      <View className="gap-3 p-4">
        {content.isPersonalBest && (
          <View className="flex-row items-center gap-1.5 self-start rounded-full bg-cautionContainer px-3 py-1">
            <Icon name="trophy" size={14} color="onCautionContainer" />
            <CardText variant="link" color="onCautionContainer">
              Personal best
            </CardText>
          </View>
        )}
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <CardText variant="title">{getCatchName(record)}</CardText>
            <CardText color="chartGust">{content.date}</CardText>
          </View>
          <Image source={require('../../../../assets/images/icon.png')} style={LOGO_STYLE} />
        </View>
        {(content.sizes.length > 0 || content.bait !== null) && (
          <View className="flex-row flex-wrap gap-2">
            {content.sizes.map((size) => (
              <CardTile key={size.label} {...size} />
            ))}
            {content.bait !== null && <CardTile label="Bait" value={content.bait} />}
          </View>
        )}
        {content.coordinates !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="location" size={15} color="brandEnd" />
            <CardText variant="link" font="label">
              {content.privacy === 'approximate'
                ? `Near ${content.coordinates}`
                : content.coordinates}
            </CardText>
          </View>
        )}
      </View>
    </View>
  );
}
