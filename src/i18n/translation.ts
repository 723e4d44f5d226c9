import type { en } from './en';

type WithOtherFormOnly<Messages> = {
  [
    Key in keyof Messages as Exclude<Key, `${string}_${'one' | 'two' | 'few'}`>
  ]: Messages[Key] extends string ? string : WithOtherFormOnly<Messages[Key]>;
};

/** The keys of an English namespace, less the plural forms that Japanese lacks. */
export type Translation<Namespace extends keyof typeof en> = WithOtherFormOnly<
  (typeof en)[Namespace]
>;
