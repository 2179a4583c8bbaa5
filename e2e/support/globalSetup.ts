export { setup as default } from '../../tests/support/requireEmulators';
