export { PasscodeScreen as default } from '@/components/passcode/PasscodeScreen';
