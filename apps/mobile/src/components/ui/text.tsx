import type { ComponentProps } from 'react';
import type { VariantProps } from 'tailwind-variants';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants';

/** WCAG's 200 %. iOS scales up to 357 %, at which single words no longer fit on a line. */
export const MAX_FONT_SCALE = 2;
/** As in Dynamic Type, the largest styles grow least. */
const MAX_FONT_SCALE_BY_VARIANT: Record<string, number> = { display: 1.4, headline: 1.6 };

const text = tv({
  base: 'text-ink',
  variants: {
    variant: {
      display: 'font-bold text-[36px] leading-[44px]',
      headline: 'font-bold text-[24px] leading-[30px]',
      section: 'font-bold text-[18px] leading-[24px]',
      header: 'font-semibold text-[17px] leading-[22px]',
      body: 'font-normal text-[16px] leading-[22px]',
      row: 'font-medium text-[15px] leading-[20px]',
      secondary: 'font-normal text-[14px] leading-[20px] text-muted',
      caption: 'font-medium text-[12px] leading-[16px] text-muted',
    },
  },
});

export function Text({ variant = 'body', className, ...props }: ComponentProps<typeof NativeText> & VariantProps<typeof text>) {
  return <NativeText className={text({ variant, className })} maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE} {...props} />;
}
