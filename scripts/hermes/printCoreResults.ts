import {calculateCoreResults} from './coreResults';

declare const print: (text: string) => void;

print(JSON.stringify(calculateCoreResults()));
