import { account } from './english/account';
import { core } from './english/core';
import { names } from './english/names';
import { pro } from './english/pro';
import { surfaces } from './english/surfaces';
import { timeline } from './english/timeline';

const english = {
  ...core,
  ...timeline,
  ...pro,
  ...account,
  ...surfaces,
  ...names,
};

export type Translation = typeof english;

export function createEnglishTranslation(): Translation {
  return english;
}
