export { QuoteScreen as default } from '@/components/quote/QuoteScreen';
