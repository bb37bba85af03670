import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSignInRequestSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Credentials } from '../api/authApi';
import { getErrorCode } from '../appError';
import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { FormField } from '../design/FormField';
import { useErrorToast } from '../design/Toast';
import { gap } from '../design/tokens';
import { useAppNavigation } from '../navigation/routes';
import { OrganizationSignInSheet } from './OrganizationSignInSheet';
import { OtherSignInMethods } from './OtherSignInMethods';
import { EMAIL_INPUT_PROPS } from './inputProps';
import { useAuth } from './useAuth';
import { useSignInMethods } from './useSignInMethods';

const formSchema = passwordSignInRequestSchema.pick({ email: true, password: true });

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const canResetPassword = useSignInMethods().data?.hasMail;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState<'newAccount' | 'organization' | null>(null);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: (credentials: Credentials<'password'>) => auth.signIn('password', credentials),
    onError(error) {
      const code = getErrorCode(error);
      if (code === 'account_not_found') setOpenSheet('newAccount');
      else if (code === 'organization_sign_in_required') setOpenSheet('organization');
      else showError(error);
    },
  });
  const submitForm = handleSubmit(values => signIn.mutate({ ...values, canCreateAccount: false }));
  const createAccount = handleSubmit(values =>
    signIn.mutate({ ...values, canCreateAccount: true })
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        invalidMessage={t('auth.emailInvalid')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        invalidMessage={t('auth.passwordInvalid')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.passwordActions}>
        <Button
          variant="plain"
          label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
        {canResetPassword && (
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
          />
        )}
      </View>
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
      <OtherSignInMethods onChooseOrganization={() => setOpenSheet('organization')} />
      {openSheet === 'organization' && (
        <OrganizationSignInSheet initialEmail={getValues('email')} onClose={closeSheet} />
      )}
      {openSheet === 'newAccount' && (
        <ConfirmSheet
          title={t('auth.newAccountTitle')}
          message={t('auth.newAccountMessage', { email: signIn.variables?.email })}
          confirmLabel={t('auth.createAccount')}
          isLoading={signIn.isPending}
          onConfirm={createAccount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the labels of the padded buttons with the fields.
  passwordActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -gap.small,
  },
});
