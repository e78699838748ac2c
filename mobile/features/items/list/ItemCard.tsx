import type { Item } from '@booth/core/records';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { TickMark } from '@/components/TickMark';
import { Touchable } from '@/components/Touchable';
import { radius, shadow, space, touchTarget } from '@/constants/layout';
import { useSyncState } from '@/hooks/useSync';
import { themedStyles } from '@/hooks/useTheme';
import { skuAndStock } from '../ItemLine';
import { ItemPrice } from '../ItemPrice';
import { StatusPill } from '../StatusPill';
import type { Layout } from './useListView';

export interface ItemHandlers {
  onOpen: (itemId: string) => void;
  onMenu: (itemId: string) => void;
  onToggle: (itemId: string) => void;
}

interface ContentProps {
  item: Item;
  /** Given when several booths are listed together. */
  boothName: string | undefined;
}

interface ItemCardProps extends ContentProps, ItemHandlers {
  layout: Layout;
  /** Undefined unless the vendor is selecting. */
  ticked: boolean | undefined;
}

export function ItemCard({ item, boothName, layout, ticked, onOpen, onMenu, onToggle }: ItemCardProps) {
  const styles = useStyles();
  const isSelecting = ticked !== undefined;
  const isRow = layout === 'list';
  const Content = isRow ? RowContent : TileContent;
  const corner = isRow ? styles.topCorner : styles.bottomCorner;
  return (
    <View style={[styles.card, ticked && styles.ticked]}>
      <Touchable
        onPress={() => (isSelecting ? onToggle : onOpen)(item.id)}
        onLongPress={() => onToggle(item.id)}
        style={isRow ? styles.row : styles.tile}
      >
        <Content item={item} boothName={boothName} />
      </Touchable>
      {isSelecting ? (
        // Not the row itself: on the web a new role makes a new element, which loses the press that began selecting.
        <Touchable
          role="checkbox"
          aria-label={item.title}
          aria-checked={ticked}
          onPress={() => onToggle(item.id)}
          style={[styles.tick, corner]}
        >
          <TickMark ticked={ticked} />
        </Touchable>
      ) : (
        <IconButton
          icon="ellipsis-vertical"
          label={`Actions for ${item.title}`}
          onPress={() => onMenu(item.id)}
          style={corner}
        />
      )}
    </View>
  );
}

function Particulars({ item, boothName }: ContentProps) {
  const filedUnder = boothName ?? item.tags[0];
  return (
    <Text variant="hint" color="muted" numberOfLines={1} style={useStyles().shrinking}>
      {skuAndStock(item)}
      {filedUnder && ' · '}
      {filedUnder && (
        <Text variant="hint" color={boothName ? 'secondary' : 'link'}>
          {filedUnder}
        </Text>
      )}
    </Text>
  );
}

function RowContent({ item, boothName }: ContentProps) {
  const styles = useStyles();
  return (
    <>
      <Photo url={item.photoUrl} style={styles.rowPhoto} />
      <View style={styles.rowWords}>
        <Text variant="strong" numberOfLines={2} style={styles.besideCorner}>
          {item.title}
        </Text>
        <View style={[styles.particulars, styles.besideCorner]}>
          <Particulars item={item} boothName={boothName} />
          <SyncMark state={useSyncState(item.id)} />
        </View>
        <View style={styles.priceLine}>
          <ItemPrice item={item} />
          <StatusPill status={item.status} />
        </View>
      </View>
    </>
  );
}

function TileContent({ item, boothName }: ContentProps) {
  const styles = useStyles();
  return (
    <>
      <Photo url={item.photoUrl} style={styles.tilePhoto} />
      <View style={styles.tileWords}>
        <Text variant="strong" numberOfLines={2} style={styles.tileTitle}>
          {item.title}
        </Text>
        <View style={styles.besideCorner}>
          <Particulars item={item} boothName={boothName} />
          <ItemPrice item={item} />
        </View>
      </View>
      <View style={styles.overPhoto}>
        <StatusPill status={item.status} />
        <SyncMark state={useSyncState(item.id)} />
      </View>
    </>
  );
}

const inset = 10;

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    margin: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  ticked: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  tick: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topCorner: { position: 'absolute', right: 0, top: 0 },
  bottomCorner: { position: 'absolute', right: 0, bottom: space.xs },
  besideCorner: { marginRight: touchTarget - inset - space.xs },
  shrinking: { flexShrink: 1 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: inset },
  rowPhoto: { width: 72, height: 72 },
  rowWords: { flex: 1, gap: 2 },
  particulars: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
  tile: { flexGrow: 1 },
  tilePhoto: {
    aspectRatio: 1,
    borderRadius: radius.card - 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  tileWords: { flexGrow: 1, padding: inset },
  tileTitle: { flexGrow: 1 },
  overPhoto: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, gap: space.xs },
}));
