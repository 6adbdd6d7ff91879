/* global print, manufacturer */
import './hermesIntl';
import { answers } from './answers';

print(JSON.stringify(answers(manufacturer)));
