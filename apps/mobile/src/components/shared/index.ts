export * from './ChannelMark';
export * from './ConfirmAction';
export * from './Dialog';
export * from './FormField';
export * from './Row';
export * from './RowGroup';
export * from './Sheet';
