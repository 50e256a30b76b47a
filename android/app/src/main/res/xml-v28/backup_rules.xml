<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="database" path="." />
  <include domain="file" path="Attachments" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
