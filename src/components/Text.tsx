import { type ReactElement, useMemo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { joinJapanesePhrases } from '../i18n/joinJapanesePhrases';
import type { ColorToken } from '../theme/colors';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: '400' | '500' | '600' | '700';
  align?: 'center' | 'right';
  /** Gives digits equal widths, for numbers that change or line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  // Joiners must not reach the clipboard.
  const content = useMemo(
    () => (typeof children === 'string' && !props.selectable ? joinJapanesePhrases(children) : children),
    [children, props.selectable],
  );
  return (
    <NativeText
      // A speech engine must get the text without joiners, which would split its words.
      aria-label={content === children ? undefined : String(children)}
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: weight },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {content}
    </NativeText>
  );
}
