import { defineLayoutTests } from './support/layoutSuite';

defineLayoutTests(1);
