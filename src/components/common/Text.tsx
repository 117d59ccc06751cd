import { Children, createContext, isValidElement, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  foregrounds,
  getMaxFontScale,
  getTextStyle,
  type Foreground,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  /** Defaults to the enclosing Text's variant, or body. */
  variant?: TextVariant;
  /** Defaults to the enclosing Text's tone. */
  tone?: Foreground;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

const ParentVariantContext = createContext<TextVariant | null>(null);

function collectText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<{ children?: ReactNode }>(child) ? collectText(child.props.children) : child,
    )
    .join('');
}

/** Chooses the font by the script of its own content, which can differ from the app's language. */
export function Text({ variant, tone, bold, align, style, children, ...props }: TextProps) {
  const parentVariant = useContext(ParentVariantContext);
  const isNested = parentVariant !== null;
  const resolvedVariant = variant ?? parentVariant ?? 'body';
  const { lineHeight, ...font } = getTextStyle(resolvedVariant, collectText(children), bold);

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(resolvedVariant)}
      {...props}
      style={[
        font,
        !isNested && { lineHeight, color: foregrounds.default },
        tone && { color: foregrounds[tone] },
        align && { textAlign: align },
        style,
      ]}
    >
      <ParentVariantContext value={resolvedVariant}>{children}</ParentVariantContext>
    </NativeText>
  );
}
