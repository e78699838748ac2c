import type { ComponentProps } from 'react';
import { MonthField } from '@/components/MonthField';

/** A manager may enter any past month. */
export function MallMonthField(props: Omit<ComponentProps<typeof MonthField>, 'label' | 'earliest'>) {
  return <MonthField label="Month" earliest="1900-01" {...props} />;
}
