export * from './orderStatus';
export * from './reviewQuote';
