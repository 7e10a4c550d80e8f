import { createStyles, radii, spacing, TOUCH_TARGET } from '../../theme';

export const FIELD_BORDER_WIDTH = 2;

export const useFieldStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg - FIELD_BORDER_WIDTH,
    borderRadius: radii.control,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  onCanvas: { borderColor: colors.surface, backgroundColor: colors.surface },
  focused: { borderColor: colors.tones.accent.text },
  invalid: { borderColor: colors.tones.danger.text },
}));
