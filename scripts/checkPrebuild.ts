// Generates both native projects in a temporary directory and checks them. Needs no native SDK.
import { after, before, describe } from 'node:test';

import { defineAndroidChecks } from './prebuild/androidChecks';
import { defineIosChecks } from './prebuild/iosChecks';
import { generateProject, removeProject } from './prebuild/temporaryProject';

describe('expo prebuild', () => {
  before(generateProject);
  after(removeProject);

  describe('Android', defineAndroidChecks);
  describe('iOS', defineIosChecks);
});
