export {HowItWorksScreen} from './HowItWorksScreen';
