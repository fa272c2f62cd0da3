import { ReactNode } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { radii, sizes } from '../../theme/metrics';
import { CaseItem } from '../../types/caseItem';
import { IconTile } from '../ui/IconTile';
import { StoredImage } from '../ui/StoredImage';
import { getCaseItemDisplay } from './caseItemDisplay';

/** An item's thumbnail, or its type icon. */
export function CaseItemTile({ item }: { item: CaseItem }): ReactNode {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  return item.type === 'evidence' && item.thumbnailUri !== null ? (
    <StoredImage fileUri={item.thumbnailUri} style={styles.thumbnail} />
  ) : (
    <IconTile icon={getCaseItemDisplay(item, dateFormatter).icon} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
