export * from './entitlement';
export * from './products';
export * from './purchase-contract';
export * from './store-purchase';
