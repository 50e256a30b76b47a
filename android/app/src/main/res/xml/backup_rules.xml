<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="database" path="." />
</full-backup-content>
