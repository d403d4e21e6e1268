export type MapParams = {
  Intro: undefined;
  Map: undefined;
};
