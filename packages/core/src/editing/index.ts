export * from './applySegmentEdit';
