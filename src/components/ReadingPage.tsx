import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from './layout';

/** A page without fields. It opens faster than a FormPage, and a keyboard can scroll it. */
export function ReadingPage({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[layout.column, layout.page, contentContainerStyle]}
      {...props}
    />
  );
}
