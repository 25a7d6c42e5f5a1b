import type { ComponentProps } from 'react';
import type { VariantProps } from 'tailwind-variants';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants';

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
  defaultVariants: { variant: 'body' },
});

export function Text({ variant, className, ...props }: ComponentProps<typeof NativeText> & VariantProps<typeof text>) {
  return <NativeText className={text({ variant, className })} {...props} />;
}
