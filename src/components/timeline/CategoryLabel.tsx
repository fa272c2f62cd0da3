import { ReactNode } from 'react';
import { CATEGORY_DISPLAY } from '../../constants/categories';
import { useTheme } from '../../context/ThemeContext';
import { EventCategory } from '../../types/event';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function CategoryLabel({ category }: { category: EventCategory }): ReactNode {
  const color = useTheme().categoryColors[category];
  const { icon, label } = CATEGORY_DISPLAY[category];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} tint={color} />
      <AppText variant="captionStrong" style={{ color }}>
        {label}
      </AppText>
    </Row>
  );
}
