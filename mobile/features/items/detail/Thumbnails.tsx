import { Photo } from '@/components/Photo';
import { Inline } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

interface ThumbnailsProps {
  urls: readonly string[];
  shown: string;
  onShow: (url: string) => void;
}

export function Thumbnails({ urls, shown, onShow }: ThumbnailsProps) {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label="Photos" gap="xs">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          role="radio"
          aria-label={`Photo ${index + 1}`}
          aria-checked={url === shown}
          onPress={() => onShow(url)}
          style={[styles.thumbnail, url === shown && styles.shown]}
        >
          <Photo url={url} style={styles.photo} />
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: radius.card, borderColor: 'transparent' },
  shown: { borderColor: colors.primary },
  photo: { width: 48, height: 48 },
}));
