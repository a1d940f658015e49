import type { ScreenRegistry } from '@shared/types/navigation';

import { QuoteEditorScreen } from './screens/QuoteEditorScreen';
import { QuoteScreen } from './screens/QuoteScreen';
import { QuotesScreen } from './screens/QuotesScreen';

export { BusinessLogoCard } from './components/BusinessLogoCard';
export { QuoteCard } from './components/QuoteCard';
export { QuoteRow } from './components/QuoteRow';

export const quoteScreens: ScreenRegistry = {
  Quote: QuoteScreen,
  QuoteEditor: QuoteEditorScreen,
  Quotes: QuotesScreen,
};
