import {useRef, useState} from 'react';
import {getWhitespaceHint} from '../../domain/credentials';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';

// The keyboard must not change what the owner types.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

const LOCATION_REASON =
  'Duskline asks for location only to read your Wi-Fi name. It never tracks or saves it.';

const SSID_HINTS = {
  reading: LOCATION_REASON,
  denied: `Type your network’s name. ${LOCATION_REASON}`,
  unknown: 'Your phone didn’t share its Wi-Fi name, so type it here.',
  phone: null,
};

/** `credentials` is the result of `useWifiCredentials`. */
export const WifiFields = ({credentials, isEditable, onSubmit}) => {
  const {values, errors, ssidSource, setValue} = credentials;
  const passwordInput = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Network name"
        value={values.ssid}
        error={errors?.ssid}
        hint={getWhitespaceHint(values.ssid) ?? SSID_HINTS[ssidSource]}
        editable={isEditable}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text => setValue('ssid', text)}
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        ref={passwordInput}
        label="Password"
        value={values.password}
        error={errors?.password}
        hint={getWhitespaceHint(values.password)}
        editable={isEditable}
        keyboardType="ascii-capable"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="send"
        onChangeText={text => setValue('password', text)}
        onSubmitEditing={onSubmit}
        control={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
};
