import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, Platform } from "react-native";
import { FormField } from "@/components/forms/form-field";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import type { CredentialForm } from "@/hooks/credential-form";
import { usePreviewUri, type DocumentPicker } from "@/hooks/picked-files";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { documentLimits } from "@/shared/contracts/credentials";

function FileRow({ file, onRemove }: { file: PickedFile; onRemove: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const cramped = useIsCramped();
  const uri = usePreviewUri(file);
  const size = Math.max(file.bytes / 2 ** 20, 0.1).toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-hairline bg-card p-3">
      {!cramped && (
        <View aria-hidden className="h-16 w-20 items-center justify-center overflow-hidden rounded-field bg-wash">
          {uri ? (
            <Image source={{ uri }} className="absolute inset-0" />
          ) : (
            <Icon icon={FileText} size={24} tone="accent" />
          )}
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="detail" tone="quiet">{`${size} MB`}</Text>
      </View>
      <IconButton icon={Trash} label={t("credentials.form.remove", { name: file.name })} onPress={onRemove} />
    </View>
  );
}

interface FilesProps {
  value: PickedFile[];
  picker: DocumentPicker;
  error?: string;
  label: string;
}

function Files({ value, picker, error, label }: FilesProps): ReactElement {
  const { t } = useTranslation();
  const { pick, remove, preparing, problem } = picker;
  const button = { variant: "secondary", small: true, className: "max-w-full grow" } as const;
  return (
    <Field
      label={label}
      hint={t("credentials.form.documentHint")}
      error={[error, problem].filter(Boolean).join("\n") || undefined}
      aside={preparing && <Spinner tone="accent" />}
    >
      <View className="gap-2">
        {value.map((file) => (
          <FileRow key={file.id} file={file} onRemove={() => remove(file)} />
        ))}
        {value.length < documentLimits.maxFiles && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...button}
              icon={Camera}
              label={t(value.length === 0 ? "credentials.form.camera" : "credentials.form.cameraAgain")}
              onPress={() => pick("camera")}
            />
            {/* A browser's file chooser already offers the photos. */}
            {Platform.OS !== "web" && (
              <Button {...button} icon={Images} label={t("credentials.form.photos")} onPress={() => pick("photos")} />
            )}
            <Button {...button} icon={Paperclip} label={t("credentials.form.file")} onPress={() => pick("files")} />
          </View>
        )}
      </View>
    </Field>
  );
}

export function DocumentField({ form, picker }: { form: CredentialForm; picker: DocumentPicker }): ReactElement {
  const { t } = useTranslation();
  const identityOnly = useWatch({ control: form.control, name: "councilType" }) === "NONE";
  const label = t(identityOnly ? "credentials.form.identityDocument" : "credentials.form.councilDocument");
  return (
    <FormField form={form} name="document">
      {(field) => <Files {...field} picker={picker} label={label} />}
    </FormField>
  );
}
