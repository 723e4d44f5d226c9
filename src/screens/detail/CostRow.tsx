import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { GuardedPressable } from '../../components/DoubleTapGuard';
import { PressableSurface } from '../../components/PressableSurface';
import { sizes, spacing, useTheme, type ColorName, type TextVariant } from '../../theme';

export const COST_COLUMNS = ['budget', 'actual', 'difference'] as const;

export type CostColumn = (typeof COST_COLUMNS)[number];
type RowKind = 'header' | 'item' | 'total';

export interface CostRowProps {
  kind: RowKind;
  label: string;
  cells: Record<CostColumn, string>;
  labelWidth: number;
  columns: readonly { name: CostColumn; width: number }[];
  isDifferencePositive?: boolean;
  onPress?: () => void;
  /** Replaces the actual with the button "Paid?". */
  onPayPress?: () => void;
}

const CELL_STYLES: Record<RowKind, { variant: TextVariant; color: ColorName }> = {
  header: { variant: 'mono', color: 'textTertiary' },
  item: { variant: 'table', color: 'textPrimary' },
  total: { variant: 'tableStrong', color: 'textPrimary' },
};

/**
 * The row's label and press handler are on a view behind its cells, because a screen reader cannot
 * reach a button inside another one.
 */
export function CostRow({
  kind,
  label,
  cells,
  labelWidth,
  columns,
  isDifferencePositive = false,
  onPress,
  onPayPress,
}: CostRowProps) {
  const { t } = useTranslation(['detail', 'costs']);
  const { colors } = useTheme();
  const { variant, color } = CELL_STYLES[kind];
  const accessibleLabel = t('costs.rowLabel', { label, ...cells });
  const isTotal = kind === 'total';

  function renderCell(name: CostColumn, width: number) {
    if (name === 'actual' && onPayPress) {
      return (
        <PressableSurface
          key={name}
          aria-label={t('costs:payLabel', { name: label })}
          onPress={() => onPayPress()}
          style={[styles.cell, styles.payButton, { width }]}
        >
          <Badge label={t('costs:pay')} />
        </PressableSurface>
      );
    }
    return (
      <View key={name} aria-hidden style={[styles.cell, styles.text, { width }]}>
        <AppText
          variant={variant}
          color={name === 'difference' && isDifferencePositive ? 'error' : color}
          align="right"
        >
          {cells[name]}
        </AppText>
      </View>
    );
  }

  return (
    <View
      {...(isTotal && { accessible: true, role: 'group', 'aria-label': accessibleLabel })}
      style={[
        styles.row,
        kind !== 'header' && styles.tallRow,
        isTotal && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {onPress && (
        <GuardedPressable
          role="button"
          aria-label={accessibleLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        />
      )}
      <View aria-hidden style={[styles.label, styles.text, { flexBasis: labelWidth }]}>
        <AppText variant={isTotal ? 'label' : 'value'}>{label}</AppText>
      </View>
      <View style={styles.cells}>{columns.map(({ name, width }) => renderCell(name, width))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.cardGap,
  },
  tallRow: { minHeight: sizes.touchTarget },
  label: { flexGrow: 1, flexShrink: 1 },
  cells: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
  cell: { flexGrow: 1 },
  text: { pointerEvents: 'none' },
  payButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.cardGap,
  },
});
