import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FeedbackProvider } from './FeedbackProvider';
import { LanguageProvider } from './LanguageProvider';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ThemeProvider>
          <QueryProvider>
            <FeedbackProvider>{children}</FeedbackProvider>
          </QueryProvider>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
