export * from './itemFacts';
export * from './requestLetter';
