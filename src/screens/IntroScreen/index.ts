export {IntroScreen} from './IntroScreen';
