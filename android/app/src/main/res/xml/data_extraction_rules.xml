<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
    <include domain="file" path="Attachments" />
  </device-transfer>
</data-extraction-rules>
