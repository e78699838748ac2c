import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/constants/layout';
import { useToken } from '@/hooks/useHttp';
import { themedStyles } from '@/hooks/useTheme';
import { PhotoImage } from '@/lib/device/PhotoImage';
import { Icon } from './Icon';

interface PhotoProps {
  /** As an item names it: `/photos/<id>`. */
  url: string | null | undefined;
  size?: 'thumb' | 'full';
  fit?: 'cover' | 'contain';
  /** Leave out where the text beside the photo already names it. */
  label?: string;
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ url, size = 'thumb', fit = 'cover', label, style }: PhotoProps) {
  const styles = useStyles();
  const token = useToken();
  const spoken =
    url && label
      ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
      : { 'aria-hidden': true };
  return (
    <View {...spoken} style={[styles.frame, style]}>
      <Icon name="image-outline" size={size === 'full' ? 48 : 26} color="fieldBorder" />
      {url && <PhotoImage url={url} size={size} fit={fit} token={token} />}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: tones.primary.ground,
  },
}));
