export * from './ChannelMark';
export * from './Dialog';
export * from './Row';
export * from './RowGroup';
export * from './Sheet';
