export * from './accounts';
export * from './activity';
export * from './projects';
export * from './updates';
